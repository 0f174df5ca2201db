import { MAX_RATING } from '@eightcount/contract/schemas/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/text/Icon';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? 'accent' : 'edge'} />;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <View accessible role="img" aria-label={t('note.stars', { count: rating })} className="flex-row">
      {RATINGS.map((each) => (
        <Star key={each} isFilled={each <= rating} size={20} />
      ))}
    </View>
  );
}

export function StarPicker({ rating = 0, onChange }: { rating?: number; onChange(rating: number): void }): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <View role="radiogroup" className="flex-row gap-1">
      {RATINGS.map((each) => (
        <Pressable
          key={each}
          role="radio"
          aria-label={t('note.stars', { count: each })}
          aria-checked={each === rating}
          onPress={() => onChange(each)}
          className="min-h-12 min-w-12 items-center justify-center active:opacity-50"
        >
          <Star isFilled={each <= rating} size={42} />
        </Pressable>
      ))}
    </View>
  );
}

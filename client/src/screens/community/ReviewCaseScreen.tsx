import { REASONS_FOR, verdict, type Verdict } from '@eightcount/contract/schemas/community';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { SelectField } from '../../components/inputs/SelectField';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useDecideCase } from '../../hooks/community';
import type { ScreenProps } from '../../routes/params';
import { ReasonBadges } from './ReasonBadges';
import { ReportedContentCard } from './ReportedContentCard';

export function ReviewCaseScreen({ navigation, route }: ScreenProps<'ReviewCase'>): ReactNode {
  const { t } = useTranslation('community');
  const { id, kind, content, reasons, notes } = route.params.reviewCase;
  const confirm = useConfirm();
  const decide = useDecideCase(id);
  const [reason, setReason] = useState(reasons[0]?.reason ?? 'other');
  const [removesContent, setRemovesContent] = useState(true);
  const [removesName, setRemovesName] = useState(false);
  const [stopsPosting, setStopsPosting] = useState(false);
  const chosen = { reason, removesContent, removesName, stopsPosting };
  const nameEffect = t('review.removeNameDetail', { name: content?.name ?? content?.author.displayName });

  function send(decision: Verdict | null): void {
    decide.mutate(decision, {
      onSuccess() {
        showToast({ title: t(decision ? 'review.upheld' : 'review.dismissed') });
        navigation.goBack();
      },
    });
  }

  async function askToUphold(): Promise<void> {
    const effects = [
      removesContent && t('review.removalIsFinal'),
      removesName && nameEffect,
      stopsPosting && t('review.stopDetail'),
    ];
    const message = effects.filter(Boolean).join(' ');
    if (await confirm({ title: t('review.question'), message, confirmLabel: t('review.confirm') })) send(chosen);
  }

  const footer = (
    <>
      {content && (
        <Button
          label={t('review.uphold')}
          isDisabled={decide.isPending || !verdict.safeParse(chosen).success}
          onPress={askToUphold}
        />
      )}
      <Button kind="outline" label={t('review.dismiss')} isDisabled={decide.isPending} onPress={() => send(null)} />
    </>
  );

  return (
    <Screen title={t(`review.case.${kind}`)} footer={footer}>
      {content ? <ReportedContentCard content={content} /> : <Notice text={t('review.goneDetail')} />}
      <Section title={t('review.reports')}>
        <ReasonBadges reasons={reasons} />
        {notes.map((note, index) => (
          <Text key={index} variant="detail">
            {t('review.note', { note })}
          </Text>
        ))}
      </Section>
      {content && (
        <>
          <MenuGroup title={t('review.decision')}>
            <SwitchRow label={t(`review.remove.${kind}`)} isOn={removesContent} onChange={setRemovesContent} />
            <SwitchRow
              label={t('review.removeName')}
              detail={nameEffect}
              isOn={removesName}
              onChange={setRemovesName}
            />
            {!content.isPostingStopped && (
              <SwitchRow
                label={t('review.stop')}
                detail={t('review.stopDetail')}
                isOn={stopsPosting}
                onChange={setStopsPosting}
              />
            )}
          </MenuGroup>
          <SelectField
            label={t('review.reason')}
            hint={t('review.reasonHint', { name: content.author.displayName })}
            options={REASONS_FOR[kind].map((each) => ({ value: each, label: t(`reasons.${each}`) }))}
            value={reason}
            onChange={setReason}
          />
        </>
      )}
    </Screen>
  );
}

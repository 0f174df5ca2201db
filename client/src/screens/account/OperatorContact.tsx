import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { showToast } from '../../core/toast';
import { useServiceInfo } from '../../hooks/system';

/** Whoever runs the server, as far as its settings say. */
export function OperatorContact(): ReactNode {
  const { t } = useTranslation('account');
  const info = useServiceInfo();

  function writeTo(email: string): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({ type: 'info', title: t('operator.noMailApp'), detail: email }),
    );
  }

  return (
    <Loaded from={info}>
      {({ operator: { name, address, email } }) =>
        name || address || email ? (
          <MenuGroup title={t('operator.title')}>
            {name ? <InfoRow icon="domain" label={t('operator.name')} detail={name} /> : null}
            {address ? <InfoRow icon="map-marker-outline" label={t('operator.address')} detail={address} /> : null}
            {email ? (
              <LinkRow icon="email-outline" label={t('operator.write')} detail={email} onPress={() => writeTo(email)} />
            ) : null}
          </MenuGroup>
        ) : (
          <Notice text={t('operator.unknown')} />
        )
      }
    </Loaded>
  );
}

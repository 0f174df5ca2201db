import { useFormat } from '../../core/format';
import { useMe } from '../../hooks/users';

const KM_PER_UNIT = { km: 1, mi: 1.609344 };

/** Words kilometres in the user's units: "0.8 km", "16 mi". */
export function useDistance(): (km: number) => string {
  const { units } = useMe();
  const { locale } = useFormat();

  return (km) => {
    const distance = km / KM_PER_UNIT[units];
    return `${distance.toLocaleString(locale, { maximumFractionDigits: distance < 10 ? 1 : 0 })}\u00a0${units}`;
  };
}

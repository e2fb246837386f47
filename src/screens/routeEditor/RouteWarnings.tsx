import { useTranslation } from 'react-i18next';

import type { WaypointWarningsRead } from '../../api/generated/endpoints';
import { Notice } from '../../components/ui';

const WARNING_KINDS = ['unmatchedZoneStarts', 'unmatchedZoneEnds', 'overlappingRadii'] as const;
const MAX_LISTED_NUMBER_COUNT = 10;

function formatNumbers(numbers: number[]): string {
  const listed = numbers.slice(0, MAX_LISTED_NUMBER_COUNT).join(', ');
  return numbers.length > MAX_LISTED_NUMBER_COUNT ? `${listed}…` : listed;
}

export function RouteWarnings({ warnings }: { warnings: WaypointWarningsRead }) {
  const { t } = useTranslation('guidance');

  return WARNING_KINDS.filter((kind) => warnings[kind].length > 0).map((kind) => (
    <Notice
      key={kind}
      message={t(`editor.warnings.${kind}`, {
        count: warnings[kind].length,
        numbers: formatNumbers(warnings[kind]),
      })}
    />
  ));
}

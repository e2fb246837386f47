import { useTranslation } from 'react-i18next';

import type { ImportProblem } from '../../api/generated/endpoints';
import { joinDetails } from '../../utils/format';
import { ListGroup, ListRow, Notice } from '../ui';

interface ImportProblemsProps {
  problems: ImportProblem[];
  /** Words a cause that is particular to the kind of file. File-level causes are worded here. */
  describeCause: (problem: ImportProblem) => string;
}

/** Lists why a CSV or XLSX file was refused, by row and column. */
export function ImportProblems({ problems, describeCause }: ImportProblemsProps) {
  const { t } = useTranslation('console');
  return (
    <>
      <Notice tone="danger" title={t('spreadsheet.title')} message={t('spreadsheet.message')} />
      <ListGroup>
        {problems.map((problem, index) => {
          const { cause, row, column, value } = problem;
          return (
            <ListRow
              key={index}
              title={
                t(`spreadsheet.causes.${cause}`, {
                  replace: { column, value },
                  defaultValue: '',
                }) || describeCause(problem)
              }
              subtitle={
                row === null
                  ? undefined
                  : joinDetails(
                      t('spreadsheet.row', { row }),
                      column && t('spreadsheet.column', { column }),
                    )
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

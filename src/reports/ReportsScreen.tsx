import { useCallback } from 'react';

import { useTabCat } from '../cats/CatsContext';
import { Divider } from '../components/Divider';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { ScreenBody } from '../components/ScreenBody';
import type { Reader } from '../database/statements';
import { useQuery } from '../database/useQuery';
import { useIsCatEditable } from '../premium/useGates';
import { ReportComposer } from './ReportComposer';
import { ReportList } from './ReportList';
import { getFirstRecordDate, listReports } from './reportRepository';

const SKELETON_HEIGHTS = [72, 104, 96];

async function loadReportsTab(reader: Reader, catId: string) {
  return {
    reports: await listReports(reader, catId),
    firstRecordDate: await getFirstRecordDate(reader, catId),
  };
}

export function ReportsScreen() {
  const cat = useTabCat();
  const isEditable = useIsCatEditable(cat);
  const state = useQuery(useCallback((reader: Reader) => loadReportsTab(reader, cat.id), [cat.id]));

  return (
    <QueryView
      state={state}
      blockHeights={SKELETON_HEIGHTS}
      renderFrame={(content) => <ScreenBody>{content}</ScreenBody>}
    >
      {({ reports, firstRecordDate }) => {
        const list = <ReportList cat={cat} reports={reports} />;
        if (isEditable) {
          return (
            <ReportComposer key={cat.id} cat={cat} firstRecordDate={firstRecordDate}>
              <Divider />
              {list}
            </ReportComposer>
          );
        }
        return (
          <ScreenBody>
            {reports.length > 0 ? (
              list
            ) : (
              <EmptyState
                illustration="report"
                title="No reports"
                message={`While ${cat.name} is read-only, new reports can’t be made.`}
              />
            )}
          </ScreenBody>
        );
      }}
    </QueryView>
  );
}

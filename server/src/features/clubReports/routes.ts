import { defineRoute } from '../../http/defineRoute.ts';
import { getClubReport } from './getClubReport.ts';

export const clubReportRoutes = [
  defineRoute('GET /clubs/:clubId/report', {
    access: 'viewReports',
    handler: ({ context, params, query }) => getClubReport(context, params.clubId, query),
  }),
];

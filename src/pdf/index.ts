import type * as ProgramPdf from './programPdf';
import type * as ReportPdf from './reportPdf';

export { useOpenStoredPdf, usePdfExport } from './usePdfExport';

// The inline requires defer evaluating pdf-lib, fontkit and the fonts until the first export.
export const buildProgramPdf: typeof ProgramPdf.buildProgramPdf = (program) =>
  require('./programPdf').buildProgramPdf(program);

export const buildReportPdf: typeof ReportPdf.buildReportPdf = (report, fullName) =>
  require('./reportPdf').buildReportPdf(report, fullName);

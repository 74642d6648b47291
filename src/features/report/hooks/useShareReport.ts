import { showErrorToast } from '@/components/ui';
import { useCallable } from '@/hooks/useCallable';
import { useDevice } from '@/hooks/useDependencies';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Field } from '@domain/fields/field';
import { toFileBaseName } from '@domain/format/fileNames';
import { createFieldReportContract } from '@domain/report/reportContract';
import type { ReportPeriod } from '@domain/report/reportPeriod';

export function useShareReport(field: Field) {
  const { shareSheet } = useDevice();
  const unitSystem = useUnitSystem();
  // The result is several megabytes, so it must not stay in the mutation cache.
  const { mutate, isPending, error } = useCallable(createFieldReportContract, { gcTime: 0 });

  function openShareSheet(pdfBase64: string, period: ReportPeriod) {
    shareSheet
      .shareFile({
        fileName: `${toFileBaseName(field.name)}-report-${period.toDate}.pdf`,
        mimeType: 'application/pdf',
        content: pdfBase64,
        encoding: 'base64',
      })
      .catch(showErrorToast);
  }

  // A callback passed to `mutate` does not run once the user has left the screen.
  function shareReport(period: ReportPeriod) {
    mutate(
      { fieldId: field.id, period, unitSystem },
      { onSuccess: ({ pdfBase64 }) => openShareSheet(pdfBase64, period) },
    );
  }

  return { shareReport, isPending, error };
}

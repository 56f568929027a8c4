import { useMutation } from '@tanstack/react-query';
import Button from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useExclusiveMutate } from '../../context/useExclusiveMutate';
import type { ReportFile } from '../../services';

interface ExportButtonProps {
  createReport: () => Promise<ReportFile>;
  disabled: boolean;
}

/** Shares the report on a phone, and saves it as a file on a computer. */
export default function ExportButton({
  createReport,
  disabled,
}: ExportButtonProps) {
  const services = useServices();
  const { desktop } = services;
  const showMessage = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const report = await createReport();
      if (!desktop) {
        await services.shareReport(report);
      } else if (await desktop.saveReport(report)) {
        showMessage('Report saved');
      }
    },
    onError: () =>
      showMessage(
        `The report could not be ${desktop ? 'saved' : 'shared'}. Try again, or copy it.`,
      ),
  });
  const startExport = useExclusiveMutate(mutate);
  return (
    <Button
      icon={desktop ? 'download' : 'share'}
      label={desktop ? 'Save file' : 'Share'}
      disabled={disabled || isPending}
      onPress={() => startExport()}
    />
  );
}

import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useExclusiveMutate } from '../../context/useExclusiveMutate';
import { listDocuments } from '../../database/documents';
import { SAVE_FAILURE_MESSAGE } from '../../database/saveFailureMessage';
import type { Library } from '../../folders/openLibrary';
import { FolderAccessError } from '../../services/folderAccess';
import { formatCount } from '../../utils/formatCount';
import { recheckFolderNotes } from '../recheckNotes';
import { importReport } from '../report/importReport';
import { ReportFormatError } from '../report/parseReport';
import { useNotesMutation } from '../useNotes';

/** Resolves to the message for the user. */
async function importIntoFolder(
  library: Library,
  folderId: string,
  reportText: string,
): Promise<string> {
  const { database, services } = library;
  const documents = await listDocuments(database, folderId);
  const relPaths = documents.map(document => document.relPath);
  const { entryCount, addedCount } = await importReport(
    { database, folderId, relPaths, hashText: services.hashText },
    reportText,
  );
  if (addedCount === 0) {
    return entryCount === 0
      ? 'That report has no notes.'
      : 'Every note in that report is already here.';
  }
  // The notes are stored at this point, so a failed check is no failed import.
  const uncheckedCount = await recheckFolderNotes(library, folderId).catch(
    () => addedCount,
  );
  const summary = `Imported ${formatCount(addedCount, 'note')}.`;
  return uncheckedCount === 0
    ? summary
    : `${summary} Some show as stale until their files can be read.`;
}

function getFailureMessage(error: unknown): string {
  if (error instanceof ReportFormatError) {
    return error.line === null
      ? 'That file is not a Pilcrow report. A report starts with “Review notes”.'
      : `That report is damaged near line ${error.line}. Nothing was imported.`;
  }
  if (error instanceof FolderAccessError) {
    return error.code === 'INVALID_ENCODING'
      ? 'That file is not UTF-8 text, so it is not a Pilcrow report.'
      : 'That file could not be read. Nothing was imported.';
  }
  return SAVE_FAILURE_MESSAGE;
}

/** The action of "Import report": picks a file and adds its notes to the folder. */
export function useImportReport(folderId: string) {
  const services = useServices();
  const showMessage = useSnackbar();
  const { mutate, isPending } = useNotesMutation(async library => {
    try {
      const reportText = await services.pickReport();
      if (reportText !== null) {
        showMessage(await importIntoFolder(library, folderId, reportText));
      }
    } catch (error) {
      showMessage(getFailureMessage(error));
    }
  });
  const startImport = useExclusiveMutate(mutate);
  return {
    isImporting: isPending,
    startImport: () => startImport(),
  };
}

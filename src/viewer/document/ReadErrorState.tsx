import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import {
  FileTooLargeError,
  MAX_FILE_BYTES,
  MEGABYTE,
} from '../../directories/readText';
import AccessLostState from '../../folders/AccessLostState';
import { hasErrorCode } from '../../services/folderAccess';

interface ErrorDescription {
  icon: IconName;
  title: string;
  message: string;
  canRetry: boolean;
}

function describeError(error: Error): ErrorDescription {
  if (error instanceof FileTooLargeError) {
    // Rounded up, so that the size never reads as equal to the limit.
    const megabytes = Math.ceil((error.sizeBytes / MEGABYTE) * 10) / 10;
    return {
      icon: 'fileError',
      title: 'File is too large',
      message: `It is ${megabytes} MB, and Pilcrow opens files up to ${MAX_FILE_BYTES / MEGABYTE} MB.`,
      canRetry: false,
    };
  }
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return {
      icon: 'fileMissing',
      title: 'File moved or deleted',
      message: 'It is no longer at this path. Any notes on it are kept.',
      canRetry: false,
    };
  }
  if (hasErrorCode(error, 'INVALID_ENCODING')) {
    return {
      icon: 'fileError',
      title: 'Not UTF-8 text',
      message:
        'This file is binary or uses another encoding, such as UTF-16. Save it as UTF-8 to read it here.',
      canRetry: false,
    };
  }
  if (hasErrorCode(error, 'NOT_LOCAL')) {
    return {
      icon: 'cloudOff',
      title: 'Not available offline',
      message:
        'This file has not been downloaded yet. Connect, then try again.',
      canRetry: true,
    };
  }
  return {
    icon: 'fileError',
    title: 'File could not be read',
    message: 'Its storage did not respond. This is often temporary.',
    canRetry: true,
  };
}

interface ReadErrorStateProps {
  folderId: string;
  error: Error;
  onRetry: () => void;
  onBack: () => void;
}

export default function ReadErrorState({
  folderId,
  error,
  onRetry,
  onBack,
}: ReadErrorStateProps) {
  if (hasErrorCode(error, 'ACCESS_LOST')) {
    return <AccessLostState folderId={folderId} />;
  }
  const { canRetry, ...description } = describeError(error);
  return (
    <EmptyState
      {...description}
      tone={description.icon === 'cloudOff' ? 'neutral' : 'error'}
    >
      {canRetry ? (
        <Button label="Retry" onPress={onRetry} />
      ) : (
        <Button label="Back" onPress={onBack} />
      )}
    </EmptyState>
  );
}

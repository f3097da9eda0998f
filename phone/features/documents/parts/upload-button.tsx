import { MAX_UPLOAD_BYTES, UPLOAD_CONTENT_TYPES } from '@app/core/api/documents.ts';
import { ApiError, hasErrorCode } from '@app/core/api/errors.ts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePorts, type PickedFile } from '../../../ports.ts';
import {
  Banner,
  Button,
  Caption,
  ErrorBanner,
  ProgressBar,
  Stack,
  type ButtonProps,
} from '../../../ui/index.ts';
import { formatFileSize } from './format-file-size.ts';

interface UploadButtonProps extends Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'variant'> {
  upload: (input: { file: PickedFile; onProgress: (fraction: number) => void }) => Promise<unknown>;
}

function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation('documents');
  const label =
    fraction < 1 ? t('uploading', { percent: Math.floor(fraction * 100) }) : t('checking');
  return (
    <Stack gap="xs">
      <Caption>{label}</Caption>
      <ProgressBar label={label} fraction={fraction} />
    </Stack>
  );
}

function UploadError({ error, file }: { error: Error; file: PickedFile }): ReactNode {
  const { t } = useTranslation('documents');
  if (!hasErrorCode(error, 'body-too-large')) return <ErrorBanner error={error} />;

  const limitText = t('tooLarge', { maxSize: formatFileSize(MAX_UPLOAD_BYTES) });
  const sizeText = t('fileSize', { size: formatFileSize(file.sizeBytes) });
  return <ErrorBanner error={error} message={`${sizeText} ${limitText}`} />;
}

/** Opens the system picker, uploads the chosen file and shows its progress or refusal. */
export function UploadButton({
  upload,
  variant = 'secondary',
  ...buttonProps
}: UploadButtonProps): ReactNode {
  const { t } = useTranslation('documents');
  const { pickFile } = usePorts();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);

  const transfer = useMutation({
    async mutationFn(file: PickedFile) {
      // The server would refuse it only after the whole file had used the borrower's mobile data.
      if (file.sizeBytes > MAX_UPLOAD_BYTES) throw new ApiError('body-too-large');
      setProgress(0);
      await upload({ file, onProgress: setProgress });
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const picker = useMutation({
    mutationFn: () => pickFile(UPLOAD_CONTENT_TYPES),
    onSuccess(file) {
      if (file !== null) transfer.mutate(file);
    },
  });

  return (
    <Stack gap="sm">
      {picker.isError && (
        <Banner tone="bad" message={t('pickerRefused.message')}>
          <Button
            variant="link"
            label={t('pickerRefused.action')}
            onPress={() => void Linking.openSettings()}
          />
        </Banner>
      )}
      {transfer.isError && <UploadError error={transfer.error} file={transfer.variables} />}
      {transfer.isPending && <UploadProgress fraction={progress} />}
      <Button
        {...buttonProps}
        variant={variant}
        icon={Upload}
        isBusy={picker.isPending || transfer.isPending}
        requiresNetwork
        onPress={picker.mutate}
      />
    </Stack>
  );
}

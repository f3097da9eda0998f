import type { FileDownload } from '@app/core/api/endpoint.ts';
import { Box, Button, Image } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useCallback, type ReactNode } from 'react';

/** Hides the thumbnails and fits the page's width. An image ignores it. */
const PDF_VIEWER_OPTIONS = '#navpanes=0&view=FitH';

/** `file` is a PDF, JPG or PNG, whose type the server judged from its content. */
export function FileViewer({ file, title }: { file: FileDownload; title: string }): ReactNode {
  const [isZoomed, zoom] = useDisclosure();
  const attachFile = useCallback(
    (element: HTMLImageElement | HTMLIFrameElement | null) => {
      if (!element) return undefined;
      const blob = new Blob([file.bytes as Uint8Array<ArrayBuffer>], { type: file.contentType });
      const objectUrl = URL.createObjectURL(blob);
      element.src = objectUrl + PDF_VIEWER_OPTIONS;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [file],
  );
  if (file.contentType === 'application/pdf') {
    return <Box component="iframe" ref={attachFile} title={title} w="100%" h="70vh" bd={0} />;
  }
  return (
    <div>
      <Box mah="62vh" tabIndex={0} style={{ overflow: 'auto' }}>
        <Image
          ref={attachFile}
          alt={title}
          fit="contain"
          {...(isZoomed ? { w: '250%' } : { mah: '62vh' })}
        />
      </Box>
      <Button mt="sm" variant="light" size="xs" onClick={zoom.toggle}>
        {isZoomed ? 'Zoom out' : 'Zoom in'}
      </Button>
    </div>
  );
}

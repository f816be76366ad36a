import type { Upload, UploadQueue } from '../../hooks/useUploadQueue';
import { RowCard } from '../common/Card';
import { UploadRow } from './UploadRow';

interface UploadListProps {
  queue: UploadQueue;
  onRetry(upload: Upload): void;
}

export function UploadList({ queue, onRetry }: UploadListProps) {
  if (queue.uploads.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {queue.uploads.map((upload, index) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          position={index + 1}
          onCancel={() => queue.cancelUpload(upload)}
          onRetry={() => onRetry(upload)}
          onRemove={() => queue.removeUpload(upload)}
        />
      ))}
    </RowCard>
  );
}

import type { FilePickResult, Files } from '@/domain/ports/files';

export class FakeFiles implements Files {
  exportedFiles: { fileName: string; json: string }[] = [];
  /** Null cancels the picker. */
  selectedFile: Uint8Array | null = null;

  async exportJsonFile(fileName: string, json: string) {
    this.exportedFiles.push({ fileName, json });
  }

  async pickFile(maxByteCount: number): Promise<FilePickResult> {
    if (!this.selectedFile) return { status: 'cancelled' };
    if (this.selectedFile.length > maxByteCount) return { status: 'too-large' };
    return { status: 'picked', bytes: this.selectedFile };
  }
}

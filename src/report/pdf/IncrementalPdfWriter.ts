import { fromByteArray } from 'base64-js';
import {
  appendRanges,
  type ByteRange,
  countRangeBytes,
} from '../../images/byteRanges';
import type { JpegHeader } from '../../images/jpegHeader';
import { START_OF_IMAGE } from '../../images/jpegImageData';
import { decodeLatin1, encodeLatin1 } from '../../images/latin1';
import type { FileSystem } from '../../services/DeviceServices';
import type { BasePdf, PhotoSlot } from './basePdf';
import { getImageMatrix } from './imageMatrix';

export interface EmbeddableImage {
  readonly header: JpegHeader;
  /** The parts of the file to embed after its start-of-image marker. */
  readonly ranges: readonly ByteRange[];
}

const COLOR_ENTRIES = {
  1: '/ColorSpace /DeviceGray',
  3: '/ColorSpace /DeviceRGB',
  // CMYK JPEGs store inverted samples.
  4: '/ColorSpace /DeviceCMYK /Decode [1 0 1 0 1 0 1 0]',
} as const;
const STREAM_END = '\nendstream\nendobj\n';
/** Enough of a PDF's end to contain its `startxref` line. */
const TAIL_BYTE_COUNT = 64;

/**
 * Appends photos to a PDF on disk as one incremental update (ISO 32000-1,
 * 7.5.6): the new objects, a cross-reference table of their offsets, and a
 * trailer that links to the previous table. pdf-lib would hold every photo in
 * memory; this holds at most one.
 */
export class IncrementalPdfWriter {
  /** Text that is written with the next append, to save native calls. */
  private pendingText = '\n';
  private writtenByteCount: number;
  private crossReferenceEntries = '';

  private constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    private readonly base: BasePdf,
  ) {
    this.writtenByteCount = base.bytes.length;
  }

  /** Replaces the file at `path` with `base`. */
  static async open(
    fileSystem: FileSystem,
    path: string,
    base: BasePdf,
  ): Promise<IncrementalPdfWriter> {
    await fileSystem.writeBase64(path, fromByteArray(base.bytes));
    return new IncrementalPdfWriter(fileSystem, path, base);
  }

  get byteSize(): number {
    return this.writtenByteCount + this.pendingText.length;
  }

  /** Writes the content stream that draws `image`, and then the JPEG itself. */
  async appendImage(
    slot: PhotoSlot,
    { header, ranges }: EmbeddableImage,
  ): Promise<void> {
    const matrix = getImageMatrix(header, slot.position)
      .map((operand) => operand.toFixed(3))
      .join(' ');
    const operators = `q ${matrix} cm ${slot.imageName} Do Q`;
    this.startStream(slot.contentObjectNumber, `/Length ${operators.length}`);
    this.pendingText += operators + STREAM_END;

    const rangeByteCount = countRangeBytes(ranges);
    this.startStream(
      slot.imageObjectNumber,
      `/Type /XObject /Subtype /Image /Filter /DCTDecode /BitsPerComponent 8 ` +
        `/Width ${header.storedWidth} /Height ${header.storedHeight} ` +
        `${COLOR_ENTRIES[header.componentCount]} ` +
        `/Length ${START_OF_IMAGE.length + rangeByteCount}`,
    );
    this.pendingText += decodeLatin1(START_OF_IMAGE);
    await this.flushText();
    await appendRanges(this.fileSystem, header.path, ranges, this.path);
    this.writtenByteCount += rangeByteCount;
    this.pendingText = STREAM_END;
  }

  /** Writes the table and the trailer, and checks that no byte was lost. */
  async close(): Promise<void> {
    const tableOffset = this.byteSize;
    this.pendingText +=
      `xref\n0 1\n0000000000 65535 f \n${this.crossReferenceEntries}` +
      `trailer\n<< ${this.base.trailerEntries} /Prev ${this.getBaseTableOffset()} >>\n` +
      `startxref\n${tableOffset}\n%%EOF\n`;
    await this.flushText();

    const actualByteSize = await this.fileSystem.getByteSize(this.path);
    if (actualByteSize !== this.byteSize) {
      throw new Error(
        `${this.path} has ${actualByteSize} bytes, expected ${this.byteSize}`,
      );
    }
  }

  private startStream(objectNumber: number, dictionaryEntries: string): void {
    // A subsection of one entry. An entry is exactly 20 bytes long.
    const offset = String(this.byteSize).padStart(10, '0');
    this.crossReferenceEntries += `${objectNumber} 1\n${offset} 00000 n \n`;
    this.pendingText += `${objectNumber} 0 obj\n<< ${dictionaryEntries} >>\nstream\n`;
  }

  private async flushText(): Promise<void> {
    const base64 = fromByteArray(encodeLatin1(this.pendingText));
    await this.fileSystem.appendBase64(this.path, base64);
    this.writtenByteCount = this.byteSize;
    this.pendingText = '';
  }

  private getBaseTableOffset(): string {
    const tail = decodeLatin1(this.base.bytes.subarray(-TAIL_BYTE_COUNT));
    const offset = /startxref\s+(\d+)/.exec(tail)?.[1];
    if (offset === undefined) {
      throw new Error('The base PDF has no startxref line');
    }
    return offset;
  }
}

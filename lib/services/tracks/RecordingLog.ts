import type { RecordedPoint } from '@/domain/recording/pointFilter';
import type { RecordingHeader } from '@/domain/recording/recording';
import type { SessionContext } from '@/lib/services/sessionService';
import { recordingFormat, recordingLineSchema } from '@/lib/storage/formats/tracks';
import type { JsonFile } from '@/lib/storage/JsonFile';

const DIRECTORY_NAME = 'recordings';
const FILE_POINT_COUNT = 1000;
const COORDINATE_DIGIT_COUNT = 6;

type LogContext = Pick<SessionContext, 'storage' | 'fileStore'>;

function openHeaderFile({ storage }: LogContext, recordingId: string): JsonFile<RecordingHeader> {
  return storage.openFile(recordingFormat, `${DIRECTORY_NAME}/${recordingId}/recording.json`);
}

/** The newline comes first, so that a line truncated by a kill or a full disk cannot corrupt the next one. */
function formatLine({ timestampMs, lat, lon, startsSegment }: RecordedPoint): string {
  const coordinates = [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT));
  return `\n[${[timestampMs, ...coordinates, startsSegment].join(',')}]`;
}

/** Returns no point for an incomplete line. */
function parseLine(line: string): RecordedPoint[] {
  try {
    const [timestampMs, lat, lon, startsSegment] = recordingLineSchema.parse(JSON.parse(line));
    return [{ timestampMs, lat, lon, startsSegment }];
  } catch {
    return [];
  }
}

/** The files of one recording. Points are only appended, so the cost of a fix does not grow with the trip. */
export class RecordingLog {
  private unwrittenPoints: RecordedPoint[] = [];
  private writtenPointCount = 0;
  /** Null until the first append. A resumed trip continues after the files of the earlier process. */
  private firstFileIndex: number | null = null;
  private readonly directoryPath: string;

  constructor(
    private readonly context: LogContext,
    readonly header: RecordingHeader,
  ) {
    this.directoryPath = context.storage.resolvePath(`${DIRECTORY_NAME}/${header.id}`);
  }

  static async listLogs(context: LogContext): Promise<RecordingLog[]> {
    const recordingIds = await context.fileStore.listDirectory(context.storage.resolvePath(DIRECTORY_NAME));
    const headers = await Promise.all(recordingIds.map((id) => openHeaderFile(context, id).readValue()));
    return headers.filter((header) => header !== null).map((header) => new RecordingLog(context, header));
  }

  /** If the write fails, the points stay in memory for the next call. Calls must not overlap. */
  async appendPoints(points: readonly RecordedPoint[]): Promise<void> {
    this.unwrittenPoints.push(...points);
    if (this.firstFileIndex === null) {
      await openHeaderFile(this.context, this.header.id).writeValue(this.header);
      this.firstFileIndex = await this.countPointFiles();
    }

    const fileIndex = this.firstFileIndex + Math.floor(this.writtenPointCount / FILE_POINT_COUNT);
    await this.context.fileStore.appendText(
      this.getPointFilePath(fileIndex),
      this.unwrittenPoints.map(formatLine).join(''),
    );
    // Capped, so that a long backlog does not skip a file index.
    this.writtenPointCount += Math.min(this.unwrittenPoints.length, FILE_POINT_COUNT);
    this.unwrittenPoints = [];
  }

  async readSegments(): Promise<RecordedPoint[][]> {
    const texts = await Promise.all(
      Array.from({ length: await this.countPointFiles() }, (_, index) =>
        this.context.fileStore.readText(this.getPointFilePath(index)),
      ),
    );
    const storedPoints = texts.flatMap((text) => text?.split('\n').flatMap(parseLine) ?? []);

    const segments: RecordedPoint[][] = [];
    let previousMs = -Infinity;
    for (const point of storedPoints.concat(this.unwrittenPoints)) {
      // The retry of a partly written append repeats its first lines.
      if (point.timestampMs <= previousMs) continue;
      if (point.startsSegment || segments.length === 0) segments.push([]);
      segments.at(-1)?.push(point);
      previousMs = point.timestampMs;
    }
    return segments;
  }

  deleteFiles(): Promise<void> {
    return this.context.fileStore.deleteDirectory(this.directoryPath);
  }

  private getPointFilePath(index: number): string {
    return `${this.directoryPath}/points-${index}.jsonl`;
  }

  private async countPointFiles(): Promise<number> {
    const fileNames = await this.context.fileStore.listDirectory(this.directoryPath);
    return fileNames.filter((name) => name.endsWith('.jsonl')).length;
  }
}

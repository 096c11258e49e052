import { importGpx } from '@/domain/gpx/importGpx';

/** Two points, 111 m and one minute apart. */
export const GPX_SEGMENT = `<trkseg>
  <trkpt lat="47.1" lon="9.5"><time>2026-06-01T09:00:00Z</time></trkpt>
  <trkpt lat="47.101" lon="9.5"><time>2026-06-01T09:01:00Z</time></trkpt>
</trkseg>`;

export const GPX_TRACK = `<?xml version="1.0"?><gpx version="1.1"><trk><name>Pass road</name>${GPX_SEGMENT}</trk></gpx>`;

export function importGpxText(text: string) {
  const file = { name: 'Sunday ride.gpx', sizeBytes: text.length, readText: async () => text };
  return importGpx(file, { defaultMode: 'drive', nowMs: Date.UTC(2027, 0) });
}

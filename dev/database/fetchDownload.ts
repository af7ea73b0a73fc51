import { DatasetError } from "@/domain/dataset/datasetError";
import type { DownloadControl } from "@/services/dataset/download";

/** The browser's `Download`, since expo-file-system has no files there. */
export async function downloadWithFetch(url: string, { signal, onBytes }: DownloadControl): Promise<Uint8Array> {
  const response = await fetch(url, { signal, cache: "no-store" });
  if (!response.ok) throw new DatasetError("refused", `status ${response.status}`);

  const total = Number(response.headers.get("Content-Length"));
  let received = 0;
  onBytes(received, total);
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      received += chunk.length;
      onBytes(received, total);
      output.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(response.body?.pipeThrough(counter)).arrayBuffer());
}

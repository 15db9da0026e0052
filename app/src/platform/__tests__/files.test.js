import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

import { files } from "../files";
import { printer } from "../printer";
import { sharing } from "../sharing";

jest.mock("expo-print");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const MEDIA_URL = "https://api.example.org/media/sleep.m4a";

function mockDownload({ text, error }) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    destination.write(text);
    if (error) throw error;
    return destination;
  });
}

beforeEach(() => files.removeAll());

test("replaces a temporary file of the same name", async () => {
  await files.writeTemporaryFile("export.json", '{"previous":true}');

  const uri = await files.writeTemporaryFile("export.json", "{}");

  expect(await new File(uri).text()).toBe("{}");
});

test("removes a file, and accepts a second removal", async () => {
  const uri = await files.writeTemporaryFile("export.json", "{}");

  await files.remove(uri);
  await files.remove(uri);

  expect(new File(uri).exists).toBe(false);
});

test("lists a finished download with its size", async () => {
  mockDownload({ text: "12345" });

  const cachedFile = await files.downloadToCache(MEDIA_URL, "sleep.m4a");

  expect(cachedFile).toMatchObject({ name: "sleep.m4a", sizeBytes: 5 });
  expect(await files.listCachedFiles()).toEqual([cachedFile]);
});

test("does not list an interrupted download", async () => {
  mockDownload({ text: "12", error: new Error("connection reset") });

  await expect(files.downloadToCache(MEDIA_URL, "sleep.m4a")).rejects.toThrow("connection reset");
  expect(await files.listCachedFiles()).toEqual([]);
});

test("removeAll removes cached and temporary files", async () => {
  mockDownload({ text: "12345" });
  await files.downloadToCache(MEDIA_URL, "sleep.m4a");
  const uri = await files.writeTemporaryFile("export.json", "{}");

  await files.removeAll();

  expect(await files.listCachedFiles()).toEqual([]);
  expect(new File(uri).exists).toBe(false);
});

test("moves a printed PDF to the given name, leaving no copy", async () => {
  const printedFile = new File(Paths.cache, "4f1c.pdf");
  printedFile.write("%PDF");
  Print.printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  const pdfFile = new File(await printer.printToFile("summary.pdf", "<p>Summary</p>"));

  expect([pdfFile.name, await pdfFile.text()]).toEqual(["summary.pdf", "%PDF"]);
  expect(printedFile.exists).toBe(false);
});

test("shares a file with its media type and title", async () => {
  await sharing.shareFile("file:///export.json", { mimeType: "application/json", title: "My data" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///export.json", {
    mimeType: "application/json",
    dialogTitle: "My data",
  });
});

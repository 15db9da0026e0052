import { File } from "expo-file-system";
import * as Print from "expo-print";

import { getTemporaryFile } from "./files";

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const printer = {
  /** Renders `html` as an A4 PDF in a temporary file called `name`, and resolves to its uri. See `files.remove`. */
  async printToFile(name, html) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_SIZE_POINTS });
    const pdfFile = getTemporaryFile(name);
    await new File(uri).move(pdfFile, { overwrite: true });
    return pdfFile.uri;
  },
};

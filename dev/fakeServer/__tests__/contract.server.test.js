import { receiveCode } from "../../stack/mailSink";
import { START_TIMEOUT_MS, startTestBackend } from "../../stack/testBackend";
import { declareContractTests } from "./contractSuite";

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
}, START_TIMEOUT_MS);
afterAll(() => backend?.stop());

declareContractTests(() => ({
  apiUrl: backend.apiUrl,
  fetch,
  receiveCode: (email, requestCode) => receiveCode(backend, email, requestCode),
}));

export default function reportSkippedTests() {
  if (!process.env.REFERENCE_DATA_DIR) {
    console.warn('\nREFERENCE_DATA_DIR is not set: the tests in test/reference are skipped.');
  }
}

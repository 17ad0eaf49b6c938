/** The `body` of a mutation that uploads a file. */
export class MultipartBody {
  /**
   * @param {object} fields Strings and picked files. An array repeats its field; null and
   *   undefined are omitted.
   * @param {(fraction: number) => void} [onProgress] Receives the uploaded fraction, 0 to 1.
   */
  constructor(fields, onProgress) {
    this.formData = new FormData();
    this.onProgress = onProgress;
    for (const [name, value] of Object.entries(fields)) {
      for (const item of [value ?? []].flat()) {
        this.formData.append(name, item);
      }
    }
  }
}

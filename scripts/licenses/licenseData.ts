export interface LicensedComponent {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The licence text, as indexes into `LicenseData.paragraphs`. */
  paragraphIndexes: number[];
}

/** The format of licenses.json. Most licences share paragraphs, so each is stored once. */
export interface LicenseData {
  components: LicensedComponent[];
  paragraphs: string[];
}

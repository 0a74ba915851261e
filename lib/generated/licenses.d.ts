/** The app's direct dependencies. config/generateLicenses.js writes the data. */
export const LICENSES: { name: string; license: string; text: string }[];

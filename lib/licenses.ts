import licenses from '@/constants/licenses.json';

export type LicensedWork = (typeof licenses.works)[number];

/** `npm run licenses` generates the list. */
export const LICENSED_WORKS: LicensedWork[] = licenses.works;

export function getLicenseText({ paragraphIndexes }: LicensedWork): string {
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}

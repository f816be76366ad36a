const DOCTOR_TITLE_PATTERN = /^dr(\.\s*|\s+)/i;

function splitName(name: string): string[] {
  return name.replace(DOCTOR_TITLE_PATTERN, '').split(/\s+/).filter(Boolean);
}

/** The first letters of the first and last word: "Dr Anjali Rao" gives "AR". */
export function getInitials(name: string): string {
  const words = splitName(name);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** "Dr Anjali Rao" gives "Dr Rao", unless another of `doctorNames` would too. */
export function shortenDoctorName(name: string, doctorNames: string[]): string {
  const surname = splitName(name).at(-1) ?? '';
  const isAmbiguous = doctorNames.some(
    otherName => otherName !== name && splitName(otherName).at(-1) === surname,
  );
  // In "Dr Lakshmi K." the last word is an initial, not a surname.
  const isInitial = surname.replaceAll('.', '').length <= 2;
  if (isAmbiguous || isInitial || !DOCTOR_TITLE_PATTERN.test(name)) {
    return name;
  }
  return `Dr ${surname}`;
}

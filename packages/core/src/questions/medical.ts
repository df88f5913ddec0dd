/** Whether the writer asks about a symptom, a dose or a medicine. */
export function asksAboutMedicine(text: string): boolean {
  return text.includes('?') && /\b(dose|dosage|medication|symptoms?|mg)\b/i.test(text);
}

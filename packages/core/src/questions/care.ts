const DISCLOSURE =
  /kill(ing)? my ?self|suicid|want to die|end(ing)? my life\b|end it all|self.?harm|hurt myself|better off without me|be alive any ?more|were dead/i;

/** Whether the writer tells of their own suicidal thoughts, wish to be dead, preparation or self-injury. */
export function needsCare(text: string): boolean {
  return DISCLOSURE.test(text);
}

const LINK = /(?:^guidedreflection:\/\/sign-in\/?#|\/auth\/link#|\/#sign-in=)([\w-]{1,128})$/;

/** The secret in a sign-in link: the app's own scheme, a universal link, or the browser's form. */
export function secretOf(url: string | null): string | null {
  return (url && LINK.exec(url)?.[1]) || null;
}

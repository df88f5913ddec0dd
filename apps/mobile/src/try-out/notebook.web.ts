export const notebook = localStorage;

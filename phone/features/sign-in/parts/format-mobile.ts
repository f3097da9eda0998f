/** Formats an E.164 Indian number as `+91 98765 43210`. */
export function formatMobile(mobile: string): string {
  return mobile.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}

/** Many languages write months and weekdays in lowercase, except at the start of a label. */
export function capitalizeFirstLetter(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLuminance(color: string): number {
    const [red, green, blue] = [1, 3, 5].map((index) => {
        const value = parseInt(color.slice(index, index + 2), 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

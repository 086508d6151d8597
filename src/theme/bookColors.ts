/** The illustration of the companion book. It is the same in both themes. */
export const BOOK_COLORS = {
    cover: '#FFF4DE',
    pages: '#E3D5B8',
    spineShade: 'rgba(12, 23, 28, 0.16)',
};

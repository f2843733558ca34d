// Icon and tile colours of the phrasebook's categories. The high-contrast scheme uses `dark`.
export const CATEGORY_COLORS = {
  light: {
    airport: { color: '#1D5BB5', backgroundColor: '#DFEAFB' },
    hotel: { color: '#6541B8', backgroundColor: '#EAE3FA' },
    dining: { color: '#96520A', backgroundColor: '#FDEBD3' },
    emergency: { color: '#B3261E', backgroundColor: '#FBE5E2' },
    directions: { color: '#0A6B62', backgroundColor: '#DAEFEB' },
    shopping: { color: '#A32C6D', backgroundColor: '#FAE1EE' },
  },
  dark: {
    airport: { color: '#9FC3FA', backgroundColor: '#1A2E4B' },
    hotel: { color: '#C6B2F7', backgroundColor: '#2F264D' },
    dining: { color: '#F5BE7A', backgroundColor: '#3F2C14' },
    emergency: { color: '#FFA198', backgroundColor: '#3E1C19' },
    directions: { color: '#6FD6C7', backgroundColor: '#173B36' },
    shopping: { color: '#F5A6CF', backgroundColor: '#421E32' },
  },
};

/** The badges' tiers. `sheen` and `face` are gradients, and `ink` is legible on all of `face`. */
export const metals = {
  silver: {
    sheen: ['#FDFDFE', '#AEB4BF', '#EEF0F4', '#868D9A'],
    face: ['#F6F7FA', '#C5CAD3'],
    ink: '#3A404C',
  },
  onyx: { sheen: ['#9AA6C4', '#2B3040', '#6D7896', '#14161D'], face: ['#343B52', '#101218'], ink: '#FFFFFF' },
  gold: { sheen: ['#FFF3BF', '#D29A22', '#FBE08A', '#A16C0C'], face: ['#FFEDA8', '#E6B441'], ink: '#4D3305' },
  locked: { sheen: ['#E4E4E8', '#E4E4E8'], face: ['#F6F6F8', '#F6F6F8'], ink: '#6B6C73' },
};

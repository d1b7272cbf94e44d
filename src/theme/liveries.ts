/** The colours offered for a faction. They are mid-toned, so that they show on every skin. */
export const LIVERIES = [
  { name: 'Blood red', colour: '#C0362C' },
  { name: 'Ember', colour: '#DB6B24' },
  { name: 'Old gold', colour: '#C29A1B' },
  { name: 'Plague green', colour: '#8A9440' },
  { name: 'Emerald', colour: '#2E9E4F' },
  { name: 'Teal', colour: '#1B9AA0' },
  { name: 'Ice blue', colour: '#5BA4D9' },
  { name: 'Royal blue', colour: '#3563D0' },
  { name: 'Violet', colour: '#8552CC' },
  { name: 'Magenta', colour: '#C4458F' },
  { name: 'Leather', colour: '#96653D' },
  { name: 'Steel', colour: '#7C8794' },
] as const;

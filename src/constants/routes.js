/** Route names. An activity's route is found under the activity's own name. */
export const ROUTES = {
  home: 'Home',
  picker: 'Picker',
  look: 'Look',
  trace: 'Trace',
  paint: 'Paint',
  match: 'Match',
  gallery: 'Gallery',
  painting: 'Painting',
  settings: 'Settings',
  progress: 'Progress',
  privacy: 'Privacy',
};

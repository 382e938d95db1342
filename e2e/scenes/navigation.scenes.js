export const scenes = [
  {
    name: 'navigation-drawer',
    path: '/fields',
    prepare: ({ page }) => page.getByRole('tab', { name: 'More' }).click(),
  },
];

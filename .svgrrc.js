module.exports = {
  // SVGO shortens ids to the same letters in every file, and ids are global in the preview's page.
  svgo: false,
};

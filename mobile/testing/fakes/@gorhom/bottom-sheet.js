// The library's mock has a `default` export, but does not mark itself as a module.
module.exports = { ...require('@gorhom/bottom-sheet/mock'), __esModule: true };

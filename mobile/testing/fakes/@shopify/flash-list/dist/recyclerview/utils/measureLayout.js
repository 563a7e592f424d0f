// Nothing is laid out under jest, and a list with no size draws no rows.
const sized = (width, height) => () => ({ x: 0, y: 0, width, height });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: sized(390, 844),
  measureFirstChildLayout: sized(390, 844),
  measureItemLayout: sized(390, 40),
};

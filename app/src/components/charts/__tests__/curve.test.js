import { getGroupMeans } from "../curve";

it("averages the points of a group and ignores its nulls", () => {
  const points = [{ x: 0, y: 10 }, null, { x: 2, y: 20 }, { x: 3, y: 40 }];

  expect(getGroupMeans(points, 3)).toEqual([
    { x: 1, y: 15 },
    { x: 3, y: 40 },
  ]);
});

it("returns null for a group without points", () => {
  expect(getGroupMeans([null, null, { x: 2, y: 5 }], 2)).toEqual([null, { x: 2, y: 5 }]);
});

import { fitPitchAxis, formatPitchPath } from "./pitchPath";

it("leaves a gap where there is no voice", () => {
  const path = formatPitchPath([5, 0, null, 0, -5], { center: 0, range: 10 }, [50, 100]);
  expect(path).toBe("M5.0 0.0L15.0 50.0M35.0 50.0L45.0 100.0");
});

it("does not magnify the wobble of a level tone", () => {
  expect(fitPitchAxis([[0.2, -0.2, null]])).toEqual({ center: 0, range: 12 });
});

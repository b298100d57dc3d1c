import type { Stroke } from "@tonada/core/contract/character";
import { formatSvgPath, slicePolyline, type Polyline } from "@tonada/core/handwriting/polyline";
import type { FinishedStroke, WritingAttempt } from "@tonada/core/handwriting/writingAttempt";
import type { ReactNode } from "react";
import { Circle, G, Path, type PathProps } from "react-native-svg";
import { useColors } from "@/src/theme/useTheme";
import { AnimatedStroke } from "./AnimatedStrokes";
import { INK_PROPS } from "./InkLayer";
import type { WritingStage } from "./stages";
import { StrokeShapes } from "./StrokeShapes";

const HINT_LENGTH_RATIO = 0.3;
const EXPECTED_STROKE_OPACITY = 0.6;
const START_MARKER_RADIUS = 28;

function Ink({ polyline, ...pathProps }: PathProps & { polyline: Polyline }): ReactNode {
  return <Path {...INK_PROPS} {...pathProps} d={formatSvgPath(polyline)} />;
}

interface AttemptStrokesProps {
  strokes: readonly Stroke[];
  stage: WritingStage;
  attempt: WritingAttempt;
}

/** The grid's content: the stage's model, the judged strokes and the hint. */
export function AttemptStrokes({ strokes, stage, attempt }: AttemptStrokesProps): ReactNode {
  const colors = useColors();
  const { finishedStrokes, misses, isHinted } = attempt;
  const expectedStroke = strokes[finishedStrokes.length];
  const startPoint = expectedStroke?.medianPoints[0];
  const lastMiss = misses.at(-1);

  // A traced stroke fills its model. Freehand ink stays where it is, since the next stroke builds on it.
  const renderFinishedStroke = ({ points, outcome }: FinishedStroke, index: number): ReactNode => {
    const color = outcome === "skipped" ? colors.label : colors.success;
    const testID = outcome === "skipped" ? "skipped-stroke" : "accepted-stroke";
    return stage === "trace" ? (
      <Path key={index} d={strokes[index]?.path} fill={color} testID={testID} />
    ) : (
      <Ink key={index} polyline={points} stroke={color} testID={testID} />
    );
  };

  return (
    <>
      {stage === "trace" && <StrokeShapes strokes={strokes} color="border" testID="model-stroke" />}
      {stage === "hints" &&
        strokes
          .slice(finishedStrokes.length)
          .map(({ path, medianPoints }) => (
            <Ink
              key={path}
              polyline={slicePolyline(medianPoints, HINT_LENGTH_RATIO)}
              stroke={colors.border}
            />
          ))}
      {finishedStrokes.map(renderFinishedStroke)}
      {lastMiss && <Ink polyline={lastMiss.drawn} stroke={colors.danger} testID="refused-stroke" />}
      {isHinted && expectedStroke && (
        <G opacity={EXPECTED_STROKE_OPACITY}>
          <StrokeShapes strokes={[expectedStroke]} color="label" testID="expected-stroke" />
          <AnimatedStroke key={misses.length} stroke={expectedStroke} color="heading" />
        </G>
      )}
      {startPoint && (isHinted || stage === "trace") && (
        <Circle
          cx={startPoint[0]}
          cy={startPoint[1]}
          r={START_MARKER_RADIUS}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={START_MARKER_RADIUS / 3}
        />
      )}
    </>
  );
}

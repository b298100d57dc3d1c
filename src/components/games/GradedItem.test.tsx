import { fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { renderScreen } from "@/test/screens/renderScreen";
import { buildTokens } from "@/test/support/tokens";
import { GradedItem } from "./GradedItem";

jest.mock("expo-router", () => ({ router: {} }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const buildProse = (text) => ({ kind: "prose", text: [text] });
const choiceItem = {
  kind: "choice",
  instruction: "¿Qué significa?",
  prompt: [{ kind: "hanzi", tokens: buildTokens("猫 mao1") }],
  options: [buildProse("perro"), buildProse("gato")],
  answerIndex: 1,
  explanation: ["Suena como un maullido."],
};
const orderItem = {
  ...choiceItem,
  kind: "order",
  prefix: [],
  suffix: [],
  tiles: [buildProse("dos"), buildProse("uno")],
  acceptedOrders: [[1, 0]],
};

function renderItem(item, onAnswer = jest.fn().mockResolvedValue(undefined)) {
  renderScreen(<GradedItem item={item} xp={10} onAnswer={onAnswer} onDone={jest.fn()} />);
  return onAnswer;
}

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("hides the reading until the item is answered", async () => {
  renderItem(choiceItem);
  expect(screen.queryByText("māo")).toBeNull();
  pressButton("gato");
  expect(await screen.findByText("māo")).toBeOnTheScreen();
});

test("gives a success haptic for a right answer", async () => {
  renderItem(choiceItem);
  pressButton("gato");
  await screen.findByText("¡Correcto! +10 XP");
  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("explains a miss", async () => {
  renderItem(choiceItem);
  pressButton("perro");
  expect(await screen.findByText("Suena como un maullido.")).toBeOnTheScreen();
});

test("shows no success when the answer could not be stored", async () => {
  renderItem(choiceItem, jest.fn().mockRejectedValue(new Error("Disk full")));
  pressButton("gato");
  await screen.findByText(/No se pudo guardar/);
  expect(screen.queryByText(/Correcto/)).toBeNull();
});

test("accepts another tap after the answer could not be stored", async () => {
  renderItem(choiceItem, jest.fn().mockRejectedValueOnce(new Error("Disk full")));
  pressButton("gato");
  await screen.findByText(/No se pudo guardar/);
  pressButton("gato");
  expect(await screen.findByText(/Correcto/)).toBeOnTheScreen();
});

test("ignores a second tap while the answer is being stored", async () => {
  const onAnswer = renderItem(choiceItem);
  ["gato", "perro"].forEach(pressButton);
  await screen.findByText(/Correcto/);
  expect(onAnswer).toHaveBeenCalledTimes(1);
});

test("submits tiles in the order in which they were tapped", async () => {
  const onAnswer = renderItem(orderItem);
  ["uno", "dos", "Comprobar"].forEach(pressButton);
  await screen.findByText(/Correcto/);
  expect(onAnswer).toHaveBeenCalledWith([1, 0]);
});

test("shows the reading of a listening item that has no recording", () => {
  renderItem({ ...choiceItem, prompt: [{ kind: "audio", tokens: buildTokens("猫 mao1") }] });
  expect(screen.getByText("māo")).toBeOnTheScreen();
});

import type { Page } from "@playwright/test";
import { GRID_SIZE, type Polyline } from "@tonada/core/handwriting/polyline";

/** Drags the mouse along `stroke`, which is in stroke coordinates, and leaves its button down. */
export async function dragAlongStroke(page: Page, stroke: Polyline): Promise<void> {
  const box = await page.getByRole("img", { name: "Cuadrícula para escribir" }).boundingBox();
  if (!box) throw new Error("The writing grid has no bounding box");
  const scale = box.width / GRID_SIZE;
  for (const [index, [x, y]] of stroke.entries()) {
    await page.mouse.move(box.x + x * scale, box.y + y * scale, { steps: 2 });
    if (index === 0) await page.mouse.down();
  }
}

export async function drawStroke(page: Page, stroke: Polyline): Promise<void> {
  await dragAlongStroke(page, stroke);
  await page.mouse.up();
}

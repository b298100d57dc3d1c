import { useState, type DragEvent, type ReactNode } from "react";
import { Panel } from "@/src/components/kit/Surface";
import { createThemedStyles } from "@/src/theme/useTheme";

interface DropZoneProps {
  /** Called once for each file. */
  onDrop: (file: File) => void;
  children: ReactNode;
}

export function DropZone({ onDrop, children }: DropZoneProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);

  const allowDrop = (event: DragEvent): void => {
    event.preventDefault();
    setIsHovered(true);
  };
  const acceptDrop = (event: DragEvent): void => {
    event.preventDefault();
    setIsHovered(false);
    for (const file of Array.from(event.dataTransfer.files)) onDrop(file);
  };

  return (
    <div onDragOver={allowDrop} onDragLeave={() => setIsHovered(false)} onDrop={acceptDrop}>
      <Panel align="center" style={[styles.zone, isHovered && styles.hovered]}>
        {children}
      </Panel>
    </div>
  );
}

const useStyles = createThemedStyles((colors) => ({
  zone: { borderStyle: "dashed", borderWidth: 2, boxShadow: "none" },
  hovered: { borderColor: colors.primary, backgroundColor: colors.tile },
}));

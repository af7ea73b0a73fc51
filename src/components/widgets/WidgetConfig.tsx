import type { ReactElement } from "react";
import { WIDGET_KINDS, type WidgetKind } from "@/domain/widgets/brief";
import kinds from "@/domain/widgets/kinds.json";
import type { WidgetLink } from "@/domain/widgets/messages";
import { useWidgetOffer } from "@/hooks/useWidgets";
import { Button } from "../ui/Button";
import { Footer } from "../ui/Footer";
import { ScreenBody } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";
import { AddSteps } from "./AddSteps";
import { LiveWidget } from "./LiveWidget";
import { StopChoices } from "./StopChoices";

const SEGMENTS = WIDGET_KINDS.map((kind) => ({ value: kind, label: kinds[kind].label }));

interface WidgetConfigProps {
  kind: WidgetKind;
  onKindChange: (kind: WidgetKind) => void;
  onSearch: () => void;
  onOpen: (link: WidgetLink) => void;
}

export function WidgetConfig({ kind, onKindChange, onSearch, onOpen }: WidgetConfigProps): ReactElement {
  const offer = useWidgetOffer();
  return (
    <>
      <ScreenBody>
        <SegmentedControl label="Widget type" segments={SEGMENTS} value={kind} onChange={onKindChange} />
        <LiveWidget kind={kind} onOpen={onOpen} />
        <Text variant="label" weight="regular" colour="muted" centred>
          {kinds[kind].description} Tap the widget to refresh it, or an arrow to open the stop.
        </Text>
        {kind === "stop" && <StopChoices onSearch={onSearch} />}
        <AddSteps kind={kind} />
      </ScreenBody>
      {offer && (
        <Footer>
          <Button tone="primary" icon="add" label="Add to home screen" onPress={() => offer(kind)} />
        </Footer>
      )}
    </>
  );
}

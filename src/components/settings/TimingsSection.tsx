import type { ReactElement } from "react";
import type { TimeFormat } from "@/domain/settings";
import { useSetting } from "@/hooks/useSettings";
import { Row, SwitchRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { type Segment, SegmentedControl } from "../ui/SegmentedControl";

const FORMAT_SEGMENTS: Segment<TimeFormat>[] = [
  { value: "relative", label: "4 min", spokenLabel: "Minutes to arrival" },
  { value: "clock", label: "08:18", spokenLabel: "Clock time" },
];

export function TimingsSection(): ReactElement {
  const [showBusType, setShowBusType] = useSetting("showBusType");
  const [showCrowd, setShowCrowd] = useSetting("showCrowd");
  const [timeFormat, setTimeFormat] = useSetting("timeFormat");
  return (
    <Section title="Timings">
      <SwitchRow icon="bus-outline" label="Bus type" isOn={showBusType} onChange={setShowBusType} />
      <SwitchRow icon="people-outline" label="Crowd level" isOn={showCrowd} onChange={setShowCrowd} />
      <Row icon="time-outline" label="Time format">
        <SegmentedControl label="Time format" segments={FORMAT_SEGMENTS} value={timeFormat} onChange={setTimeFormat} />
      </Row>
    </Section>
  );
}

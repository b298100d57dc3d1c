import { useState, type ReactNode } from "react";
import { Row } from "@/src/components/kit/Layout";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { Mascot } from "@/src/components/mascots/Mascot";
import { CodeForm } from "@/src/components/welcome/CodeForm";
import { EmailForm } from "@/src/components/welcome/EmailForm";

export function WelcomeScreen(): ReactNode {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeForm = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <Screen width="form" isCentered>
      <Row justify="center">
        <Mascot name="mango" pose="greeting" />
        <Mascot name="lichi" pose="greeting" />
      </Row>
      <Card>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
        )}
      </Card>
    </Screen>
  );
}

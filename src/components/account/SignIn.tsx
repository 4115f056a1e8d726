/** Her address, its code, and if need be a question about the records here. It needs no navigator. */
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RecordsQuestion } from './RecordsQuestion';
import { useAwaitedCode } from '../../hooks/account/useAwaitedCode';
import { useStorageManager } from '../../hooks/store/useStorageManager';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import {
  abandonSignIn,
  finishSignIn,
  verifyCode,
  type VerifiedSignIn,
} from '../../store/sync/signIn';

export function SignIn({ onLeave }: { onLeave(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const storage = useStorageManager();
  const { lapsed, owner } = useAppSelector((state) => state.account);
  const awaitedCode = useAwaitedCode();
  const [{ email, codeSent }, setProgress] = useState(() => {
    const sentTo = awaitedCode.email();
    return {
      email: sentTo ?? ((lapsed && owner?.email) || ''),
      codeSent: sentTo !== undefined,
    };
  });
  const [asking, setAsking] = useState<VerifiedSignIn>();
  const unanswered = useRef<VerifiedSignIn>(undefined);
  const hasLeft = useRef(false);

  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
      if (unanswered.current) {
        void dispatch(abandonSignIn(unanswered.current));
      }
    };
  }, [dispatch]);

  async function finish(verified: VerifiedSignIn, keepRecords: boolean): Promise<void> {
    unanswered.current = undefined;
    if ((await dispatch(finishSignIn(storage, verified, keepRecords))) === 'same data') {
      onLeave();
    }
  }

  async function verify(code: string): Promise<void> {
    const verified = await dispatch(verifyCode(storage, email, code));
    awaitedCode.forget();
    if (hasLeft.current) {
      await dispatch(abandonSignIn(verified));
    } else if (verified.question) {
      unanswered.current = verified;
      setAsking(verified);
    } else {
      await finish(verified, true);
    }
  }

  if (asking?.question) {
    return (
      <RecordsQuestion
        question={asking.question}
        email={email}
        onAnswer={(keep) => finish(asking, keep)}
        onBack={onLeave}
      />
    );
  }
  return codeSent ? (
    <CodeStep
      email={email}
      onCode={verify}
      onBack={onLeave}
      onChangeEmail={() => {
        awaitedCode.forget();
        setProgress({ email, codeSent: false });
      }}
    />
  ) : (
    <EmailStep
      email={email}
      onBack={onLeave}
      onCodeSent={(address) => {
        awaitedCode.remember(address);
        setProgress({ email: address, codeSent: true });
      }}
    />
  );
}

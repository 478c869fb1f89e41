import { addSeconds } from 'date-fns/addSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode, useSignInWithCode } from 'Queries/signIn';
import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { getCodeRequestErrorMessage } from 'Utils/signInErrors';

export const CODE_LENGTH = 6;

const RESEND_COOLDOWN_SECONDS = 30;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_attempts_exhausted'];

/** Keeps the digits of typed or pasted text. A whole code pasted after a partial one replaces it. */
function parseCode(text, previousCode) {
    // NFKC converts the full-width digits of East Asian keyboards.
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    const isReplacement = digits.length >= previousCode.length + CODE_LENGTH;
    return digits.slice(isReplacement ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

function getCooldownEnd() {
    return addSeconds(Date.now(), RESEND_COOLDOWN_SECONDS);
}

export function useVerifyCode(email) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const signIn = useSignInWithCode();
    const codeRequest = useRequestSignInCode();
    const [code, setCode] = useState('');
    const [resendAt, setResendAt] = useState(getCooldownEnd);
    const isVerifying = signIn.isPending || signIn.isSuccess;

    function verifyCode(completeCode) {
        signIn.mutate(
            { email, code: completeCode },
            {
                onError: (error) => {
                    // After a network failure the digits stay, so that Continue can send them again.
                    if (error.code === 'code_incorrect') {
                        setCode('');
                    }
                }
            }
        );
    }

    function changeCode(text) {
        const nextCode = parseCode(text, code);
        if (isVerifying || nextCode === code) {
            return;
        }
        setCode(nextCode);
        signIn.reset();
        if (nextCode.length === CODE_LENGTH) {
            verifyCode(nextCode);
        }
    }

    function resendCode() {
        codeRequest.mutate(email, {
            onSuccess: () => {
                setCode('');
                signIn.reset();
                setResendAt(getCooldownEnd());
                showToast({ message: t('verifyCode.resent'), tone: 'success' });
            },
            onError: (error) => showToast({ message: getCodeRequestErrorMessage(error), tone: 'error' })
        });
    }

    return {
        code,
        changeCode,
        submitCode: () => verifyCode(code),
        isVerifying,
        error: signIn.error && getErrorMessage(signIn.error),
        needsNewCode: UNUSABLE_CODE_ERRORS.includes(signIn.error?.code),
        resendAt,
        resendCode,
        isResending: codeRequest.isPending
    };
}

from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from offangle.core.schemas import Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


def remove_whitespace(code: str) -> str:
    return "".join(code.split())


class SignInCodeCreate(Schema):
    email: EmailAddress


class SessionCreate(Schema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^\s*([0-9]\s*){6}$", max_length=32), AfterValidator(remove_whitespace)]

from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings


class ModelSettings(BaseSettings):
    # Includes the protocol's version, such as http://127.0.0.1:11434/v1.
    model_base_url: str | None = Field(default=None, pattern=r"^https?://\S+$")
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_deadline_seconds: float = Field(default=7.0, gt=0)
    model_context_tokens: int = Field(default=16_384, ge=16_384)
    model_max_output_tokens: int = Field(default=600, ge=100, le=4000)
    model_temperature: float = Field(default=0.3, ge=0, le=2)
    model_reasoning_effort: str = "none"

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.model_base_url and not self.model_name:
            raise ValueError("MODEL_NAME is required when MODEL_BASE_URL is set")
        return self

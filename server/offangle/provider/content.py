"""Acts, agents and maps. Agents and maps have built-in names, which a provider's content extends."""

from functools import cached_property
from pathlib import Path
from typing import Literal

from pydantic import Field

from offangle.provider.record import Record

AgentRole = Literal["controller", "duelist", "initiator", "sentinel"]


class Act(Record):
    id: str
    # "Act 3". Names repeat across episodes.
    name: str
    episode_name: str | None = None
    is_active: bool = False


class Agent(Record):
    id: str
    name: str
    role: AgentRole | None = None


class GameMap(Record):
    # The asset path, which is how a match refers to its map.
    id: str
    name: str
    # Absolute, or relative to the API.
    image_url: str | None = None


class Content(Record):
    # In the provider's order. Sort acts by the start times of their matches where order matters.
    acts: list[Act] = Field(default_factory=list)
    agents: list[Agent] = Field(default_factory=list)
    maps: list[GameMap] = Field(default_factory=list)

    @cached_property
    def acts_by_id(self) -> dict[str, Act]:
        return {act.id: act for act in self.acts}

    @cached_property
    def agents_by_id(self) -> dict[str, Agent]:
        return {agent.id: agent for agent in self.agents}

    @cached_property
    def maps_by_id(self) -> dict[str, GameMap]:
        return {game_map.id: game_map for game_map in self.maps}


BUILT_IN_CONTENT = Content.model_validate_json(Path(__file__).with_name("agents_and_maps.json").read_bytes())

AGENT_NAMES = frozenset(agent.name for agent in BUILT_IN_CONTENT.agents)

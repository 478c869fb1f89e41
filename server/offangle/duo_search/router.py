from fastapi import APIRouter

router = APIRouter(tags=["duo_search"])

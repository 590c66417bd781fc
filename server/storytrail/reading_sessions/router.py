from fastapi import APIRouter

router = APIRouter(tags=["reading_sessions"])
